import { render, screen } from '@testing-library/react-native';
import { LinearGradient, Svg } from 'react-native-svg';

import { LureIllustration } from '../../../components/lures/LureIllustration';
import { LURE_TYPE_IDS } from '../../../domain/lures';

function renderLures(lureTypeIds) {
  render(
    <>
      {lureTypeIds.map((id, index) => (
        <LureIllustration key={index} lureTypeId={id} width={120} />
      ))}
    </>,
  );
}

afterEach(() => jest.restoreAllMocks());

test.each(LURE_TYPE_IDS)('react-native-svg parses %s without a warning', (lureTypeId) => {
  const warn = jest.spyOn(console, 'warn');
  renderLures([lureTypeId]);
  expect(screen.UNSAFE_getAllByType(Svg)).toHaveLength(1);
  expect(warn).not.toHaveBeenCalled();
});

test('has a 3:2 aspect ratio', () => {
  renderLures(['popper']);
  expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({ width: 120, height: 80 });
});

test('gives two instances of one lure different gradient ids', () => {
  renderLures(['popper', 'popper']);
  const ids = screen.UNSAFE_getAllByType(LinearGradient).map(({ props }) => props.id);
  expect(new Set(ids).size).toBe(ids.length);
});
