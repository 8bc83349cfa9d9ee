import type {Page} from '@playwright/test';

interface CameraControls {
  denied: boolean;
  canvas: HTMLCanvasElement;
  streams: MediaStream[];
  picture?: ImageBitmap;
  paint(): void;
}

declare global {
  var fakeCamera: CameraControls;
}

function install({width, height, denied}: {width: number; height: number; denied: boolean}) {
  const canvas = Object.assign(document.createElement('canvas'), {width, height});
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  const camera: CameraControls = {
    denied,
    canvas,
    streams: [],
    paint() {
      pen.fillStyle = '#777';
      pen.fillRect(0, 0, width, height);
      if (!camera.picture) return;
      const scale = Math.min(width / camera.picture.width, height / camera.picture.height);
      const [w, h] = [camera.picture.width * scale, camera.picture.height * scale];
      pen.drawImage(camera.picture, (width - w) / 2, (height - h) / 2, w, h);
    },
  };
  globalThis.fakeCamera = camera;

  // A canvas gives a frame only when it is painted.
  setInterval(() => camera.streams.some(stream => stream.active) && camera.paint(), 100);

  navigator.mediaDevices.getUserMedia = async () => {
    if (camera.denied) throw new DOMException('Permission denied', 'NotAllowedError');
    const stream = canvas.captureStream();
    camera.streams.push(stream);
    camera.paint();
    return stream;
  };
  navigator.mediaDevices.enumerateDevices = async () => [
    {kind: 'videoinput', deviceId: 'fake', groupId: 'fake', label: 'Fake camera'} as MediaDeviceInfo,
  ];
  const query = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = async wanted =>
    wanted.name === 'camera' ? ({state: camera.denied ? 'denied' : 'granted'} as PermissionStatus) : query(wanted);
}

/** Puts a canvas behind getUserMedia. Call it before the page opens. */
export async function fakeCamera(page: Page, {width = 960, height = 720, denied = false} = {}) {
  await page.addInitScript(install, {width, height, denied});
  return {
    /** Holds a PNG or JPEG before the lens, as large as fits; null takes it away. */
    show: (picture: Uint8Array | null) =>
      page.evaluate(
        async base64 => {
          const bytes = base64 && Uint8Array.from(atob(base64), char => char.charCodeAt(0));
          globalThis.fakeCamera.picture = bytes ? await createImageBitmap(new Blob([bytes])) : undefined;
          globalThis.fakeCamera.paint();
        },
        picture && Buffer.from(picture).toString('base64'),
      ),
    allow: () => page.evaluate(() => void (globalThis.fakeCamera.denied = false)),
    isOn: () => page.evaluate(() => globalThis.fakeCamera.streams.some(stream => stream.active)),
  };
}
