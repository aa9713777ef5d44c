import { useEffect, useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';

import { AppText } from '../../src/components/ui/AppText.tsx';
import { Button } from '../../src/components/ui/Button.tsx';
import { Card } from '../../src/components/ui/Card.tsx';
import { defineStyles } from '../../src/theme/define-styles.ts';
import { spacing } from '../../src/theme/metrics.ts';
import { setPaymentDialog, type PaymentAnswer } from './test-store.ts';

/** Stands in for a store's payment sheet, with a button for each outcome. */
export function TestStoreDialog(): ReactElement | null {
  const styles = useStyles();
  const [payment, setPayment] = useState<{ resolve: (answer: PaymentAnswer) => void }>();

  useEffect(() => {
    setPaymentDialog((resolve) => setPayment({ resolve }));
    return () => setPaymentDialog(undefined);
  }, []);

  function answerPayment(answer: PaymentAnswer): void {
    payment?.resolve(answer);
    setPayment(undefined);
  }

  if (!payment) return null;
  return (
    <Modal transparent onRequestClose={() => answerPayment('cancel')}>
      <View style={styles.scrim}>
        <Card>
          <AppText role="heading" variant="metric">
            Test store
          </AppText>
          <AppText color="textSecondary">No money is charged in development.</AppText>
          <Button label="Pay" onPress={() => answerPayment('pay')} />
          <Button
            label="Decline the card"
            variant="dangerSecondary"
            onPress={() => answerPayment('decline')}
          />
          <Button label="Cancel" variant="neutral" onPress={() => answerPayment('cancel')} />
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = defineStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'center', padding: spacing.xl, backgroundColor: palette.scrim },
}));
