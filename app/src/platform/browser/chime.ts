const alarmPitches = [988, 740, 988, 740, 988, 740];
const noticePitches = [660, 880];
const noteSeconds = 0.22;

let audio: AudioContext | undefined;

/** Returns whether it could sound: a page may not until someone has clicked or typed in it. */
export function chime(isAlarm: boolean): boolean {
  audio ??= new AudioContext();
  if (audio.state !== 'running' && !navigator.userActivation.hasBeenActive) return false;
  void audio.resume();

  for (const [index, frequency] of (isAlarm ? alarmPitches : noticePitches).entries()) {
    const start = audio.currentTime + index * noteSeconds;
    const note = new OscillatorNode(audio, { frequency, type: 'triangle' });
    const volume = new GainNode(audio);
    volume.gain.setValueAtTime(0.5, start).linearRampToValueAtTime(0, start + noteSeconds);
    note.connect(volume).connect(audio.destination);
    note.start(start);
    note.stop(start + noteSeconds);
  }
  return true;
}
