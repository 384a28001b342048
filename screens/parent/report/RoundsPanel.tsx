import {range} from 'es-toolkit/math';
import moment from 'moment';
import {Fragment, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {formatCount} from '../../../components/formatCount';
import {IconBadge} from '../../../components/IconBadge';
import {Panel} from '../../../components/Panel';
import {Picture} from '../../../components/Picture';
import {COLORS, SPACING, TONES} from '../../../config/theme';
import {PHRASES} from '../../../content/phrases';
import type {ResultGroup} from '../../../domain/report';
import {MAX_STARS_PER_ROUND} from '../../../domain/roundReducer';
import type {RoundResult} from '../../../domain/types';
import {GAME_CATALOG} from '../../games/gameCatalog';

function ResultRow({
  result,
  timeFormat,
}: {
  result: RoundResult;
  timeFormat: string;
}): ReactElement {
  const {gameId, startedAt, correct, wrong, starsEarned} = result;
  const {icon, tone} = GAME_CATALOG[gameId];
  const title = PHRASES[gameId].english;
  const time = moment(startedAt).format(timeFormat);
  const score = wrong === 0 ? 'no misses' : `${correct} right, ${wrong} missed`;
  return (
    <View
      accessible
      aria-label={`${title}, ${time}, ${score}, ${formatCount(starsEarned, 'star')}`}
      style={styles.row}>
      <IconBadge
        icon={icon}
        size={40}
        backgroundColor={tone.tint}
        color={tone.text}
      />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          <View style={styles.stars}>
            {range(MAX_STARS_PER_ROUND).map(index => (
              <Picture
                key={index}
                imageId="word-star"
                size={20}
                tintColor={index < starsEarned ? undefined : COLORS.border}
              />
            ))}
          </View>
        </View>
        <AppText variant="caption">{`${time} · ${score}`}</AppText>
      </View>
    </View>
  );
}

export function RoundsPanel({
  groups,
}: {
  groups: readonly ResultGroup[];
}): ReactElement {
  return (
    <Panel title="Recent rounds">
      {groups.length === 0 && (
        <AppText variant="caption">
          A round shows here once it is played to the end.
        </AppText>
      )}
      {groups.map(({title, results}) => (
        <Fragment key={title}>
          <View style={styles.row}>
            <AppText role="heading" variant="label" color={TONES.teal.text}>
              {title}
            </AppText>
            <View style={styles.divider} />
          </View>
          {results.map(result => (
            <ResultRow
              key={result.id}
              result={result}
              timeFormat={title === 'Earlier' ? 'D MMM' : 'HH:mm'}
            />
          ))}
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  details: {flex: 1},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: {flexShrink: 1},
  stars: {flexDirection: 'row', gap: 2},
  divider: {flex: 1, height: 1.5, backgroundColor: COLORS.border},
});
