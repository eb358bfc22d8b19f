import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import QRCode from 'qrcode';
import { chromiumOptions } from '../../dev/chromium';

export const frame = { width: 640, height: 480 };
const { width, height } = frame;

function pictureOf(text) {
  const { modules } = QRCode.create(text);
  const scale = Math.floor(300 / modules.size);
  const brightness = Buffer.alloc(width * height, 235);
  for (let y = 0; y < modules.size * scale; y++) {
    for (let x = 0; x < modules.size * scale; x++) {
      if (modules.get(Math.floor(y / scale), Math.floor(x / scale)))
        brightness[(y + 90) * width + x + 170] = 16;
    }
  }
  return brightness;
}

/** A one-frame video, in the uncompressed format that Chromium plays as a camera. */
function videoOf(brightness) {
  const noColour = Buffer.alloc((width * height) / 2, 128);
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    brightness,
    noColour,
  ]);
}

/** Takes effect the next time that the camera is opened. Returns the video's path. */
export function pointCameraAtPicture(brightness, { project, workerIndex }) {
  const file = path.join(project.outputDir, `camera-${workerIndex}.y4m`);
  mkdirSync(project.outputDir, { recursive: true });
  writeFileSync(file, videoOf(brightness));
  return file;
}

export const pointCameraAt = (text, worker) => pointCameraAtPicture(pictureOf(text), worker);

/** For `test.use`: a browser whose camera is pointed at a QR code of this text. */
export const cameraShowing = (text) => ({
  launchOptions: async ({}, use, worker) => {
    const video = `--use-file-for-fake-video-capture=${pointCameraAt(text, worker)}`;
    await use(chromiumOptions(['--use-fake-device-for-media-stream', video]));
  },
});
