import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import type { ReactNode } from 'react';
import { describeFailure, hasFailureCode } from '../api/failures';
import { useAppSelector } from '../redux/hooks';
import { Banner } from './Banner';

/** For a form that needs the server: says that the phone is offline, or why the request failed. */
export function RequestErrorBanner({ error }: { error: unknown }): ReactNode {
  const isConnected = useAppSelector((state) => state.device.isConnected);
  if (!isConnected || hasFailureCode(error, 'network')) {
    return <Banner icon={CloudCross} message="Connection needed. Try again when you are online." />;
  }
  return Boolean(error) && <Banner tone="red" message={describeFailure(error)} />;
}
