import { VoiceQueue } from './voice-queue.ts';

function createQueue() {
  const spokenTexts = [];
  let resolveSpeech;
  const speech = {
    speak: (text) => {
      spokenTexts.push(text);
      return new Promise((resolve) => (resolveSpeech = resolve));
    },
    stop: jest.fn(async () => {}),
  };
  const queue = new VoiceQueue(speech, () => true);
  return {
    speech,
    spokenTexts,
    enqueue: (text, fields) => queue.enqueue({ text, isCurrent: () => true, ...fields }),
    finishUtterance: () => {
      resolveSpeech();
      return new Promise(setImmediate);
    },
  };
}

describe('VoiceQueue', () => {
  it('speaks one utterance at a time', () => {
    const { enqueue, spokenTexts } = createQueue();

    enqueue('first');
    enqueue('second');

    expect(spokenTexts).toEqual(['first']);
  });

  it('puts an urgent utterance ahead of those that wait', async () => {
    const { enqueue, finishUtterance, spokenTexts } = createQueue();
    enqueue('first');
    enqueue('hazard');
    enqueue('turn', { isUrgent: true });

    await finishUtterance();

    expect(spokenTexts).toEqual(['first', 'turn']);
  });

  it('drops an utterance that became outdated while it waited', async () => {
    const { enqueue, finishUtterance, spokenTexts } = createQueue();
    let isCurrent = true;
    enqueue('first');
    enqueue('outdated', { isCurrent: () => isCurrent });

    isCurrent = false;
    await finishUtterance();

    expect(spokenTexts).toEqual(['first']);
  });

  it('cuts off an outdated utterance for the next one', () => {
    const { enqueue, speech, spokenTexts } = createQueue();
    let isCurrent = true;
    enqueue('outdated', { isCurrent: () => isCurrent });

    isCurrent = false;
    enqueue('next');

    expect(speech.stop).toHaveBeenCalled();
    expect(spokenTexts).toEqual(['outdated', 'next']);
  });
});
