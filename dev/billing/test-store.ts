export type PaymentAnswer = 'pay' | 'decline' | 'cancel';

type AnswerPayment = (answer: PaymentAnswer) => void;

let showDialog: ((answerPayment: AnswerPayment) => void) | undefined;

/** Connects the dialog that stands in for a store's payment sheet. */
export function setPaymentDialog(listener: typeof showDialog): void {
  showDialog = listener;
}

export function requestPayment(): Promise<PaymentAnswer> {
  return new Promise((resolve) => {
    if (!showDialog) throw new Error('TestStoreDialog is not mounted');
    showDialog(resolve);
  });
}
