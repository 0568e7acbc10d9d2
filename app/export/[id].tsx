import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExportSheet } from '@/features/export/ExportSheet';

export default function ExportRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExportSheet key={id} extractionId={id} />;
}
