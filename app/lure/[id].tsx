import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LureDetailScreen } from '../../components/lures/LureDetailScreen';
import { MissingLureScreen } from '../../components/lures/MissingLureScreen';
import { loadCatalogue } from '../../data/catalogue/loadCatalogue';
import { getLureType } from '../../data/lureTypes';

export default function LureProductRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const product = loadCatalogue().productsById.get(id);
  if (!product) return <MissingLureScreen />;
  return <LureDetailScreen lureType={getLureType(product.lureTypeId)} product={product} />;
}
