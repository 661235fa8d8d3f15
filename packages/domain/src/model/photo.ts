import { z } from 'zod';

import {
  defaultToNull,
  idSchema,
  nameSchema,
  optionalPositionFields,
  timestampSchema,
} from './fields';
import { MAX_ANNOTATION_POINT_COUNT, MAX_ANNOTATION_SHAPE_COUNT, MAX_PHOTO_COUNT } from './limits';

export const GUIDED_PHOTO_ANGLES = ['front', 'left', 'rear', 'right', 'roof', 'meter'] as const;
export type PhotoAngle = (typeof GUIDED_PHOTO_ANGLES)[number];

export const PHOTO_OWNER_TYPES = [
  'condition_report',
  'service_record',
  'exception',
  'expense',
] as const;
export type PhotoOwnerType = (typeof PHOTO_OWNER_TYPES)[number];

export const fractionSchema = z.number().min(0, { abort: true }).max(1, { abort: true });

/** `[x, y]` as fractions of the image's width and height. */
const pointSchema = z.tuple([fractionSchema, fractionSchema]);
const pointListSchema = z.array(pointSchema).min(1).max(MAX_ANNOTATION_POINT_COUNT);

/** Reports one issue for the whole list, because an item can have tens of thousands of points. */
const freehandPointsSchema = z.custom<z.infer<typeof pointListSchema>>(
  (points) => pointListSchema.validate(points),
  `must be 1 to ${MAX_ANNOTATION_POINT_COUNT} pairs of numbers from 0 to 1`,
);

const colourSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

const annotationShapeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['arrow', 'circle']),
    colour: colourSchema,
    start: pointSchema,
    end: pointSchema,
  }),
  z.object({
    type: z.literal('freehand'),
    colour: colourSchema,
    points: freehandPointsSchema,
  }),
  z.object({ type: z.literal('text'), colour: colourSchema, start: pointSchema, text: nameSchema }),
]);
export type AnnotationShape = z.infer<typeof annotationShapeSchema>;

const annotationSchema = z.object({
  /** The image's width divided by its height. */
  aspectRatio: z.number().min(0.01).max(100),
  shapes: z.array(annotationShapeSchema).max(MAX_ANNOTATION_SHAPE_COUNT),
});
export type Annotation = z.infer<typeof annotationSchema>;

/** A photo as the phone captures it. Its `id` is also the id of the original image file. */
export const capturedPhotoSchema = z.object({
  id: idSchema,
  takenAt: timestampSchema,
  ...optionalPositionFields,
  angle: defaultToNull(z.enum(GUIDED_PHOTO_ANGLES)),
  annotationJson: defaultToNull(annotationSchema),
  /** The image with `annotationJson` drawn in. Null without annotations or if flattening failed. */
  flattenedFileId: defaultToNull(idSchema),
});
export type CapturedPhoto = z.infer<typeof capturedPhotoSchema>;

/** A phone derives the local URI from the file id, because its document directory can change. */
export const photoSchema = capturedPhotoSchema.extend({
  moveId: idSchema,
  ownerType: z.enum(PHOTO_OWNER_TYPES),
  ownerId: idSchema,
  remoteFileId: idSchema,
});
export type Photo = z.infer<typeof photoSchema>;

export const photoIdsSchema = z.array(idSchema).max(MAX_PHOTO_COUNT).default([]);
export const capturedPhotosSchema = z.array(capturedPhotoSchema).max(MAX_PHOTO_COUNT).default([]);
