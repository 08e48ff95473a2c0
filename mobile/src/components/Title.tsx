import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { getTitleSuffix } from '../domain/titleSuffix';
import { useTheme } from '../theme';
import { AppText, type AppTextProps } from './AppText';

interface TitleProps extends Omit<AppTextProps, 'variant' | 'children'> {
  variant?: 'largeTitle' | 'title';
  children: string;
}

/** A heading that ends in the app's green full stop. */
export function Title({ variant = 'title', children, ...textProps }: TitleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AppText role="heading" aria-label={children} variant={variant} {...textProps}>
      {children}
      <Text style={{ color: colors.accent }}>{getTitleSuffix(children)}</Text>
    </AppText>
  );
}
