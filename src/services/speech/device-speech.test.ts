import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { deviceSpeech } from './device-speech.ts';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

let events;

beforeEach(() => {
  events = [];
  setIsAudioActiveAsync.mockImplementation((isActive) =>
    events.push(isActive ? 'activate' : 'deactivate'),
  );
  Speech.speak.mockImplementation((text, { onDone }) => {
    events.push(text);
    onDone();
  });
});

describe('device speech', () => {
  it('configures audio for the silent switch, a locked screen and music', async () => {
    await deviceSpeech.speak('Turn left');

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
  });

  it('holds the audio session only while it speaks', async () => {
    await deviceSpeech.speak('Turn left');

    expect(events).toEqual(['activate', 'Turn left', 'deactivate']);
  });

  it('releases the audio session when the engine fails', async () => {
    Speech.speak.mockImplementation((_, { onError }) => onError(new Error('No voice')));

    await expect(deviceSpeech.speak('Turn left')).rejects.toThrow('No voice');

    expect(events).toEqual(['activate', 'deactivate']);
  });

  it('replaces an utterance that is stopped before it starts', async () => {
    await Promise.all([
      deviceSpeech.speak('Turn left'),
      deviceSpeech.stop(),
      deviceSpeech.speak('Turn right'),
    ]);

    expect(events).toEqual(['activate', 'activate', 'Turn right', 'deactivate']);
  });
});
