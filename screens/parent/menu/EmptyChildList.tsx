import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {Panel} from '../../../components/Panel';
import {SPACING} from '../../../config/theme';

export function EmptyChildList(): ReactElement {
  const {isTablet} = useScreenMetrics();
  const avatarSize = isTablet ? 104 : 48;
  return (
    <Panel style={styles.panel}>
      <View style={styles.avatars}>
        <Avatar avatarId={2} size={avatarSize} />
        <Avatar avatarId={1} size={avatarSize * 1.35} hasRing />
        <Avatar avatarId={3} size={avatarSize} />
      </View>
      <AppText variant="title" size={isTablet ? 30 : 22} align="center">
        No children yet
      </AppText>
      <AppText align="center">
        Tap Add child to begin. Each child gets their own animal and stars.
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  avatars: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
});
