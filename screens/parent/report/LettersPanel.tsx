import {chunk} from 'es-toolkit/array';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {IconName} from '../../../components/Icon';
import {IconBadge} from '../../../components/IconBadge';
import {LetterGlyph} from '../../../components/LetterGlyph';
import {Panel} from '../../../components/Panel';
import {COLORS, RADII, SPACING, TONES, type Tone} from '../../../config/theme';
import {LETTERS, type Letter} from '../../../content/letters';
import {LETTER_STATUSES, type LetterStatus} from '../../../domain/report';
import {useReportLayout} from './useReportLayout';

const COLUMN_COUNT = 6;
const GLYPH_WIDTH_FRACTION = 0.075;
const BADGE_SIZE = 20;

const STATUS_STYLES: Record<
  LetterStatus,
  {label: string; tone: Tone; icon?: IconName}
> = {
  new: {label: 'New', tone: TONES.white},
  seen: {label: 'Seen', tone: TONES.blue, icon: 'eye'},
  traced: {label: 'Traced', tone: TONES.orange, icon: 'pencil'},
  mastered: {label: 'Mastered', tone: TONES.green, icon: 'check-bold'},
};

function LetterCell({
  letter,
  status,
}: {
  letter: Letter;
  status: LetterStatus;
}): ReactElement {
  const {columnWidth} = useReportLayout();
  const {tone, icon} = STATUS_STYLES[status];
  return (
    <View
      accessible
      role="img"
      aria-label={`${letter.nameLatin}: ${status}`}
      style={[
        styles.cell,
        icon
          ? {backgroundColor: tone.tint, borderColor: tone.base}
          : styles.dashed,
      ]}>
      <LetterGlyph
        letter={letter}
        size={columnWidth * GLYPH_WIDTH_FRACTION}
        color={icon ? tone.text : COLORS.textSecondary}
      />
      {icon && (
        <View style={styles.badge}>
          <IconBadge
            icon={icon}
            size={BADGE_SIZE}
            backgroundColor={tone.base}
            color={COLORS.textOnTone}
          />
        </View>
      )}
    </View>
  );
}

function LegendEntry({
  status,
  letterCount,
}: {
  status: LetterStatus;
  letterCount: number;
}): ReactElement {
  const {isColumnWide} = useReportLayout();
  const {label, tone, icon} = STATUS_STYLES[status];
  return (
    <View style={[styles.legendEntry, !isColumnWide && styles.halfRow]}>
      {icon ? (
        <IconBadge
          icon={icon}
          size={BADGE_SIZE}
          backgroundColor={tone.base}
          color={COLORS.textOnTone}
        />
      ) : (
        <View style={[styles.emptyBadge, styles.dashed]} />
      )}
      <AppText variant="caption">{`${label} ${letterCount}`}</AppText>
    </View>
  );
}

export function LettersPanel({
  statuses,
}: {
  statuses: readonly LetterStatus[];
}): ReactElement {
  return (
    <Panel title="Letters">
      {chunk(LETTERS, COLUMN_COUNT).map(letters => (
        <View key={letters[0].index} style={styles.row}>
          {letters.map(letter => (
            <LetterCell
              key={letter.index}
              letter={letter}
              status={statuses[letter.index]}
            />
          ))}
        </View>
      ))}
      <View style={styles.legend}>
        {LETTER_STATUSES.map(status => (
          <LegendEntry
            key={status}
            status={status}
            letterCount={statuses.filter(other => other === status).length}
          />
        ))}
      </View>
      <AppText variant="caption">
        Mastered means right first time, with no hint, in three well-spaced
        rounds.
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row-reverse', gap: SPACING.sm},
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADII.sm,
    borderWidth: 2,
  },
  dashed: {borderStyle: 'dashed', borderColor: TONES.white.edge},
  badge: {position: 'absolute', top: -8, right: -6},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  legendEntry: {flexDirection: 'row', alignItems: 'center', gap: 6},
  halfRow: {minWidth: '45%'},
  emptyBadge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: 6,
    borderWidth: 2,
  },
});
