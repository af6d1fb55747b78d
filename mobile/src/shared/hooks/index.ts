export { useAsyncAction } from './useAsyncAction';
export { useDiscardGuard } from './useDiscardGuard';
export { useLayoutWidth } from './useLayoutWidth';
export { ServicesContext, useServices } from './useServices';
export { useTimeFormatter } from './useTimeFormatter';
