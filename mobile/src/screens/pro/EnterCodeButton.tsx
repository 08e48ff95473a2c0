import { type ComponentProps, type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { RedeemDialog } from './RedeemDialog';

type EnterCodeButtonProps = Pick<ComponentProps<typeof Button>, 'variant' | 'size'>;

/** Takes a code without leaving the locked feature. */
export function EnterCodeButton(props: EnterCodeButtonProps): ReactElement {
  const [isRedeeming, setIsRedeeming] = useState(false);
  return (
    <>
      <Button label="Enter code" onPress={() => setIsRedeeming(true)} {...props} />
      {isRedeeming && <RedeemDialog onClose={() => setIsRedeeming(false)} />}
    </>
  );
}
