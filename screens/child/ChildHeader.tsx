import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {ChildName} from '../../components/ChildName';
import {Header} from '../../components/Header';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {COLORS} from '../../config/theme';
import type {Child} from '../../domain/types';

interface ChildHeaderProps {
  child: Child;
  isNameVisible?: boolean;
  onBack: () => void;
  children: ReactNode;
}

export function ChildHeader({
  child,
  isNameVisible = true,
  onBack,
  children,
}: ChildHeaderProps): ReactElement {
  const {targetSize, gap} = useScreenMetrics();
  return (
    <Header onBack={onBack}>
      <View
        accessible
        role="heading"
        aria-label={child.name}
        style={[styles.identity, {gap: gap * 0.7}]}>
        <Avatar avatarId={child.avatarId} size={targetSize * 0.92} />
        {isNameVisible && (
          <View style={styles.name}>
            <ChildName
              name={child.name}
              size={targetSize * 0.42}
              color={COLORS.textOnTone}
              numberOfLines={1}
            />
          </View>
        )}
      </View>
      {children}
    </Header>
  );
}

const styles = StyleSheet.create({
  identity: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  name: {flex: 1},
});
