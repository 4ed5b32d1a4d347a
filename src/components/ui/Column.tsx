import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** The centered content column, with the screen margin. */
export function Column({ className, ...props }: ViewProps): ReactNode {
  return <View className={clsx('w-full max-w-content self-center px-5', className)} {...props} />;
}
