import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes } from '@/theme/metrics';

export function ColorDot({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radius.round },
});
