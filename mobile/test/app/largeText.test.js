import { screen } from '@testing-library/react-native';
import { textStyles } from '../../src/theme/sizes';
import { openApp } from '../support/driver';
import { setWindow } from '../support/layout';
import { make } from '../support/sellers';

const INSETS = { top: 20, bottom: 0 };

test.each([
  [1, ['headline', 'figure']],
  [2, ['section', 'section']],
])(
  'on a narrow phone with text × %i, Home’s amounts take a size that fits',
  async (fontScale, variants) => {
    setWindow({ width: 320, height: 568, insets: INSETS, fontScale });
    await openApp({ commissions: [make.commission({ amount: 1234567 })] });
    const amounts = screen.getAllByText('$12,345.67');
    variants.forEach((variant, index) => expect(amounts[index]).toHaveStyle(textStyles[variant]));
  },
);
