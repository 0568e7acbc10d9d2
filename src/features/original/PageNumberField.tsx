import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/design/Button';
import { TextField } from '@/design/TextField';
import { useMessages } from '@/i18n';

interface PageNumberFieldProps {
  pageIndex: number;
  pageCount: number;
  onSubmit: (pageIndex: number) => void;
}

/** Shows the current page, and takes a page number once tapped. */
export function PageNumberField({ pageIndex, pageCount, onSubmit }: PageNumberFieldProps): ReactElement {
  const { original: messages, common } = useMessages();
  const [typedNumber, setTypedNumber] = useState<string | null>(null);

  function submitNumber(): void {
    if (typedNumber) onSubmit(Number(typedNumber) - 1);
    setTypedNumber(null);
  }

  return (
    <View style={styles.container}>
      {typedNumber === null ? (
        <Button
          variant="text"
          label={common.pageOf(pageIndex + 1, pageCount)}
          onPress={() => setTypedNumber('')}
        />
      ) : (
        <TextField
          label={messages.goToPage}
          placeholder={`1–${pageCount}`}
          isLabelHidden
          isOnBackground
          autoFocus
          inputMode="numeric"
          value={typedNumber}
          onChangeText={(text) => setTypedNumber(text.replace(/\D/g, ''))}
          onSubmitEditing={submitNumber}
          trailing={<Button variant="text" label={messages.go} onPress={submitNumber} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
