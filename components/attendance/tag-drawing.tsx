import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { fitLine, fitTwoLines, type Fitted } from '@/lib/attendance/fit-text';
import type { TagFacts } from '@/lib/attendance/rails';
import { arcPath } from '@/lib/attendance/ring-geometry';
import { SMALLEST_TYPE, TAG_SHADOW, tagOutline, type TagShape } from '@/lib/attendance/tag-geometry';
import { placeText } from '@/lib/attendance/words';
import { useTranslation } from '@/lib/i18n';
import { Circle, Path, Rect, Svg } from '@/lib/platform/svg';
import { colors } from '@/lib/theme';
import { DrawnText } from './drawn-text';

interface PartProps {
  shape: TagShape;
  facts: TagFacts;
  place: number;
}

export const TAG_BODIES = { in_room: colors.crimson, waiting: colors.navy, off: colors.surface };
const SHADOWS = { in_room: colors.crimsonSoft, waiting: colors.navySoft };
const MINUTES_SHOWN_AS_HOURS = 600;

/** The room, inside a ring that fills towards the next block and turns light in its last minutes. */
function Dial({ shape, facts: { stay } }: PartProps) {
  const { dialY: y, dialRadius, dialStroke } = shape;
  const x = shape.width / 2;
  const radius = dialRadius - dialStroke / 2;
  const inside = 2 * (dialRadius - dialStroke) - 2;
  const room = stay?.room ?? '·';
  const inRing = fitLine(room, {
    width: inside * 0.84,
    face: 'serif',
    size: Math.round(dialRadius),
    minSize: 10,
  });
  const ring = { fill: 'none', strokeWidth: dialStroke };

  if (inRing.lines[0] !== room) {
    // A long room name gets the tag's whole width, and the ring is laid out as a bar below it.
    const [left, length] = [8, shape.width - 16];
    const label = fitLine(room, { width: shape.width - 8, face: 'bold', size: 16, minSize: SMALLEST_TYPE });
    const bar = (share: number) => `M${left} ${y + dialRadius * 0.6}h${length * share}`;
    return (
      <>
        <Path d={bar(1)} {...ring} stroke={colors.crimsonTrack} strokeLinecap="round" />
        <Path
          d={bar(stay?.fraction ?? 0)}
          {...ring}
          stroke={stay?.warning ? colors.gold : colors.white}
          strokeLinecap="round"
        />
        <DrawnText x={x} y={y - 3} size={label.size} face="bold" color={stay?.warning ? 'gold' : 'white'}>
          {label.lines[0]}
        </DrawnText>
      </>
    );
  }
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={radius}
        {...ring}
        fill={stay?.warning ? colors.amberTint : 'none'}
        stroke={colors.crimsonTrack}
      />
      {stay && (
        <Path
          d={arcPath(x, y, radius, 0, Math.max(0.005, stay.fraction))}
          {...ring}
          stroke={stay.warning ? colors.gold : colors.white}
          strokeLinecap="round"
        />
      )}
      <DrawnText x={x} y={y} size={inRing.size} face="serif" color={stay?.warning ? 'crimson' : 'white'}>
        {room}
      </DrawnText>
    </>
  );
}

/** The place in the waiting order. Only the first is filled in, so that it is found from across the room. */
function Plate({ shape, facts, place }: PartProps) {
  const { t } = useTranslation();
  const isNext = place === 1 && !facts.overlong;
  const [width, height] = [Math.round(shape.width * 0.72), Math.round(shape.dialRadius * 1.5)];
  const label = fitLine(placeText(t, place), {
    width: width - 6,
    face: 'serif',
    size: Math.round(shape.width * 0.235),
    minSize: 10,
  });
  return (
    <>
      <Rect
        x={(shape.width - width) / 2}
        y={shape.dialY - height / 2}
        width={width}
        height={height}
        rx={5}
        fill={isNext ? colors.white : colors.glaze}
      />
      <DrawnText
        x={shape.width / 2}
        y={shape.dialY}
        size={label.size}
        face="serif"
        color={isNext ? 'navy' : 'white'}
      >
        {label.lines[0]}
      </DrawnText>
    </>
  );
}

function captionOf(t: TFunction, { shape, facts }: PartProps): Fitted {
  const count = facts.minutes;
  const room = {
    width: shape.width - 7,
    face: 'regular',
    size: shape.captionSize,
    minSize: SMALLEST_TYPE,
  } as const;
  const plain = (text: string) => fitLine(text, room);
  if (facts.state === 'off') return plain(t('attendance.tag.off'));
  if (facts.state === 'in_room' && !facts.stay) return plain('');
  if (count >= MINUTES_SHOWN_AS_HOURS)
    return plain(t('attendance.tag.hours', { count: Math.floor(count / 60) }));
  // Sized for two digits at least, so that neighbours are worded and sized alike.
  const waits = t('attendance.tag.waits', { count: Math.max(10, count) });
  const { lines, size } = plain(waits);
  return facts.state === 'waiting' && lines[0] === waits
    ? { lines: [t('attendance.tag.waits', { count })], size }
    : plain(t('common.minutes', { count }));
}

/** A name tag on its hook. */
export function TagDrawing(props: PartProps): ReactNode {
  const { t } = useTranslation();
  const { shape, facts } = props;
  const { state } = facts;
  const isOff = state === 'off';
  const x = shape.width / 2;
  const caption = captionOf(t, props);
  const outline = tagOutline(shape, state);
  const name = fitTwoLines(facts.name, {
    width: shape.width - 8,
    face: 'bold',
    size: shape.nameSize,
    minSize: shape.smallNameSize,
  });

  return (
    <Svg width={shape.width} height={shape.height} aria-hidden>
      {!isOff && <Path d={outline} fill={SHADOWS[state]} transform={`translate(0 ${TAG_SHADOW})`} />}
      <Path
        d={outline}
        fill={TAG_BODIES[state]}
        stroke={isOff ? colors.outline : TAG_BODIES[state]}
        strokeWidth={1.5}
        strokeLinejoin="round"
        strokeDasharray={isOff ? '4 4' : undefined}
      />
      <Circle cx={x} cy={shape.eyeletY} r={shape.width * 0.04} fill={isOff ? colors.track : colors.white} />
      <Path
        d={`M${x} ${shape.railY}V${shape.eyeletY}`}
        stroke={colors.outline}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Circle cx={x} cy={shape.railY} r={4.5} fill={colors.white} stroke={colors.tabBar} strokeWidth={2} />
      {name.lines.map((line, index) => (
        <DrawnText
          key={index}
          x={x}
          y={shape.nameY + (index - (name.lines.length - 1) / 2) * (name.size + 1)}
          size={name.size}
          face="bold"
          color={isOff ? 'muted' : 'white'}
        >
          {line}
        </DrawnText>
      ))}
      {state === 'in_room' && <Dial {...props} />}
      {state === 'waiting' && <Plate {...props} />}
      <DrawnText
        x={x}
        y={isOff ? shape.offBottom - shape.captionSize : shape.captionY}
        size={caption.size}
        face="regular"
        color={isOff ? 'muted' : 'white'}
      >
        {caption.lines[0]}
      </DrawnText>
    </Svg>
  );
}
