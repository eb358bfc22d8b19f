import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import QRCode from 'qrcode';
import { chromiumOptions } from '../../dev/chromium';

const [width, height] = [640, 480];

/** A one-frame video of a QR code, in the uncompressed format that Chromium plays as a camera. */
function videoOf(text) {
  const { modules } = QRCode.create(text);
  const scale = Math.floor(300 / modules.size);
  const brightness = Buffer.alloc(width * height, 235);
  for (let y = 0; y < modules.size * scale; y++) {
    for (let x = 0; x < modules.size * scale; x++) {
      if (modules.get(Math.floor(y / scale), Math.floor(x / scale)))
        brightness[(y + 90) * width + x + 170] = 16;
    }
  }
  const noColour = Buffer.alloc((width * height) / 2, 128);
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    brightness,
    noColour,
  ]);
}

/** Takes effect the next time that the camera is opened. Returns the video's path. */
export function pointCameraAt(text, { project, workerIndex }) {
  const file = path.join(project.outputDir, `camera-${workerIndex}.y4m`);
  mkdirSync(project.outputDir, { recursive: true });
  writeFileSync(file, videoOf(text));
  return file;
}

/** For `test.use`: a browser whose camera is pointed at a QR code of this text. */
export const cameraShowing = (text) => ({
  launchOptions: async ({}, use, worker) => {
    const video = `--use-file-for-fake-video-capture=${pointCameraAt(text, worker)}`;
    await use(chromiumOptions(['--use-fake-device-for-media-stream', video]));
  },
});
