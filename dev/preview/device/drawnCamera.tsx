import { GUIDED_PHOTO_ANGLES } from '@tiedown/domain';
import { create } from 'zustand';

import type { CameraSource, ViewfinderProps } from '../../fakes/createFakeCamera';
import { drawPhoto, type PhotoSubject } from '../../photos/drawPhoto';

const PICTURE_SIZE = { width: 1600, height: 1200 };
const VIEWFINDER_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
} as const;

/** A portrait view box keeps the label inside the Scan screen's frame in a wide window. */
const DOOR_VIEW_FRAGMENT = '#svgView(viewBox(0,-350,800,1300))';

const useSubject = create<{ subject: PhotoSubject }>(() => ({ subject: 'front' }));

/** Points the camera at `subject` for the next picture. */
export function setPhotoSubject(subject: PhotoSubject): void {
  useSubject.setState({ subject });
}

function buildImageUri(subject: PhotoSubject): string {
  return `data:image/svg+xml,${encodeURIComponent(drawPhoto(subject))}`;
}

function Viewfinder({ mode }: ViewfinderProps) {
  const { subject } = useSubject();
  const uri =
    mode === 'barcode' ? buildImageUri('doorLabel') + DOOR_VIEW_FRAGMENT : buildImageUri(subject);

  return <img alt="" src={uri} style={VIEWFINDER_STYLE} />;
}

async function takePicture() {
  const { subject } = useSubject.getState();
  const image = Object.assign(new Image(), { src: buildImageUri(subject) });
  await image.decode();

  const canvas = Object.assign(document.createElement('canvas'), PICTURE_SIZE);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);

  const angleIndex = GUIDED_PHOTO_ANGLES.findIndex((angle) => angle === subject);
  setPhotoSubject(GUIDED_PHOTO_ANGLES[angleIndex + 1] ?? 'front');

  return { uri: canvas.toDataURL('image/jpeg', 0.8), ...PICTURE_SIZE };
}

/** Photographs a drawn car, from each guided angle in turn. */
export const drawnCamera: CameraSource = { takePicture, Viewfinder };
