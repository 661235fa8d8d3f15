const MEGABYTE = 1024 * 1024;

export const MAX_STOP_COUNT = 60;
export const MAX_VEHICLE_COUNT = 100;
export const MAX_PHOTO_COUNT = 20;
export const MAX_MARK_COUNT = 200;
export const MAX_ANNOTATION_SHAPE_COUNT = 100;
export const MAX_ANNOTATION_POINT_COUNT = 1_000;
export const MAX_EXPENSE_CATEGORY_COUNT = 50;

export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 5_000;
export const MAX_SMS_LENGTH = 600;

/** How many of the latest messages a full pull returns, and a phone keeps. */
export const MAX_SYNCED_MESSAGE_COUNT = 5_000;

export const MAX_PUSH_ITEM_COUNT = 500;
export const MAX_PING_BATCH_SIZE = 500;
export const MAX_BODY_BYTES = 2 * MEGABYTE;

export const MAX_IMAGE_BYTES = 15 * MEGABYTE;
export const MAX_IMAGE_PIXEL_COUNT = 50_000_000;
export const MAX_PHOTO_EDGE_PX = 2_048;

export const MAX_SPREADSHEET_BYTES = 5 * MEGABYTE;
export const MAX_UNPACKED_SPREADSHEET_BYTES = 50 * MEGABYTE;
export const MAX_SPREADSHEET_ROW_COUNT = 5_000;
export const MAX_SPREADSHEET_COLUMN_COUNT = 256;

export const MIN_TRACKING_INTERVAL_SEC = 30;
export const MAX_TRACKING_INTERVAL_SEC = 300;
export const DEFAULT_TRACKING_INTERVAL_SEC = 60;
