import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

const MARKS = {
  queued: <Icon glyph={CircleIcon} color="onSurfaceMuted" weight="light" />,
  running: <Spinner />,
  done: <Icon glyph={CheckCircleIcon} color="success" weight="fill" />,
  failed: <Icon glyph={WarningCircleIcon} color="error" weight="fill" />,
  cancelled: <Icon glyph={MinusCircleIcon} color="onSurfaceMuted" weight="light" />,
};

export function StatusMark({ status }: { status: keyof typeof MARKS }): ReactElement {
  return <View style={styles.mark}>{MARKS[status]}</View>;
}

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center' },
});
