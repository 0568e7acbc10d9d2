import { DropSlashIcon } from 'phosphor-react-native/src/icons/DropSlash';
import { FilesIcon } from 'phosphor-react-native/src/icons/Files';
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import type { ReactElement } from 'react';
import { ListGroup } from '@/design/ListGroup';
import { ListRow } from '@/design/ListRow';
import { MAX_BATCH_FILE_COUNT } from '@/domain/source';
import { useMessages } from '@/i18n';

export function BenefitList(): ReactElement {
  const { benefits } = useMessages().upgrade;
  return (
    <ListGroup>
      <ListRow tone="accent" icon={InfinityIcon} title={benefits.unlimited} />
      <ListRow tone="accent" icon={FilesIcon} title={benefits.formats} />
      <ListRow tone="accent" icon={StackIcon} title={benefits.batch(MAX_BATCH_FILE_COUNT)} />
      <ListRow tone="accent" icon={ScanIcon} title={benefits.ocr} />
      <ListRow tone="accent" icon={DropSlashIcon} title={benefits.watermark} />
    </ListGroup>
  );
}
