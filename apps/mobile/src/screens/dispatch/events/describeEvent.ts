import { type FeedEvent, findExactPosition, type Organisation } from '@tiedown/domain';
import compact from 'lodash/compact';

import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/theme';
import { formatDistance, formatExceptionTitle, formatStopTitle, joinDetails } from '@/formatting';
import { i18n } from '@/locales';

import { STOP_EVENT_ICONS } from '../shared/stopEventIcons';

const t = i18n.getFixedT(null, ['tracking', 'common']);

interface Flag {
  label: string;
  tone: Tone;
}

interface EventDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  note?: string;
  flags: Flag[];
}

type ExceptionEvent = Extract<FeedEvent, { type: 'exception' }>;
type DistanceUnit = Organisation['distanceUnit'];

function describeException(event: ExceptionEvent): EventDescription {
  const { exceptionType, reasonCode, description, status } = event;
  const tone = status === 'open' ? 'danger' : 'neutral';

  return {
    icon: 'alert-outline',
    tone,
    title: formatExceptionTitle({ type: exceptionType, reasonCode }),
    note: description,
    flags: [{ label: t(`common:exceptionStatus.${status}`), tone }],
  };
}

function describeStopEvent(
  event: Exclude<FeedEvent, ExceptionEvent>,
  distanceUnit: DistanceUnit,
): EventDescription {
  const { type, stop, isOffSite, distanceM, undoneAt } = event;
  const isCheckIn = type === 'check_in';

  return {
    icon: STOP_EVENT_ICONS[type],
    tone: isCheckIn && undoneAt === null ? 'primary' : 'neutral',
    title: t(`feed.${type}`, { stop: stop ? formatStopTitle(stop) : '' }),
    note: findExactPosition(event) && t('feed.approximate'),
    flags: compact<Flag>([
      undoneAt !== null && { label: t('feed.undone'), tone: 'neutral' },
      isCheckIn &&
        distanceM === null && { label: t('common:locationUnavailable'), tone: 'warning' },
      isOffSite &&
        distanceM !== null && {
          label: joinDetails([t('common:offSite'), formatDistance(distanceM, distanceUnit)]),
          tone: 'warning',
        },
    ]),
  };
}

export function describeEvent(event: FeedEvent, distanceUnit: DistanceUnit): EventDescription {
  const description =
    event.type === 'exception' ? describeException(event) : describeStopEvent(event, distanceUnit);
  if (event.isConflict) description.flags.push({ label: t('feed.conflict'), tone: 'danger' });

  return description;
}
