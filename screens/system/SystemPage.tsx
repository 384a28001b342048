import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Scene} from '../../components/scenery/Scene';
import {SPACING} from '../../config/theme';

/** Centers its children on the lagoon. It needs no stored data and no navigator. */
export function SystemPage({children}: PropsWithChildren): ReactElement {
  return (
    <View style={styles.fill}>
      <Scene sceneId="lagoon" groundHeight={0} />
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
  },
});
