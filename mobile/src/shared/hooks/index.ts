export { useAsyncAction } from './useAsyncAction';
export { useBackButton } from './useBackButton';
export { useDiscardGuard } from './useDiscardGuard';
export { useLayoutWidth } from './useLayoutWidth';
export { ServicesContext, useServices } from './useServices';
export { useTimeFormatter } from './useTimeFormatter';
