import type { ReactElement } from 'react';

import { TackleItemForm } from '../../components/tackle/TackleItemForm';
import { useAddTackleItem } from '../../hooks/tackle/useAddTackleItem';

export default function NewTackleItemRoute(): ReactElement {
  return <TackleItemForm onSave={useAddTackleItem()} />;
}
