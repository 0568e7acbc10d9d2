import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorScreen } from '@/features/editor/EditorScreen';

export default function EditorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditorScreen key={id} id={id} />;
}
