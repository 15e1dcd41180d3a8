export { ActionPair } from './ActionRow/ActionPair';
export { ActionRow } from './ActionRow/ActionRow';
export { DestructiveActionRow } from './ActionRow/DestructiveActionRow';
export { AppText } from './AppText/AppText';
export {
  BottomBar,
  BottomBarProvider,
  useBottomBarHeight,
} from './BottomBar/BottomBar';
export { ChoiceRow } from './ChoiceRow/ChoiceRow';
export { CodeRow } from './CodeRow/CodeRow';
export { DoubleTapGuard } from './DoubleTapGuard/DoubleTapGuard';
export { useGuardedPress } from './DoubleTapGuard/useGuardedPress';
export { EmptyState } from './EmptyState/EmptyState';
export { Icon, type IconName } from './Icon/Icon';
export { useSystemKeyboardHeight } from './Keypad/useSystemKeyboardHeight';
export { ModalLayout } from './ModalLayout/ModalLayout';
export {
  NoticeBanner,
  type NoticeBannerProps,
} from './NoticeBanner/NoticeBanner';
export { ProgressRow } from './ProgressRow/ProgressRow';
export { RecordCell } from './RecordList/RecordCell';
export { RecordList, type RecordListHandle } from './RecordList/RecordList';
export { RecordRow } from './RecordRow/RecordRow';
export { Row } from './Row/Row';
export { RowChevron } from './Row/RowChevron';
export { RowDivider } from './RowDivider/RowDivider';
export { GroupHeader } from './RowGroup/GroupHeader';
export { RowGroup } from './RowGroup/RowGroup';
export { ScanCaptureHost } from './ScanField/ScanCaptureHost';
export { ScanField } from './ScanField/ScanField';
export { useDisplayedLine } from './ScanField/useDisplayedLine';
export { type ScanInput, useScanInput } from './ScanField/useScanInput';
export { StrayScanContext } from './ScanRouter/StrayScanContext';
export { PairingCodeContext } from './ScanRouter/usePairingCodeFilter';
export { ScreenFrame } from './ScreenLayout/ScreenFrame';
export { ScreenLayout } from './ScreenLayout/ScreenLayout';
export { SummaryTile, SummaryTileGroup } from './SummaryTile/SummaryTile';
export { SwitchRow } from './SwitchRow/SwitchRow';
export { ToggleSwitch } from './SwitchRow/ToggleSwitch';
export { TextButton, type TextButtonProps } from './TextButton/TextButton';
export { TextField, type TextFieldHandle } from './TextField/TextField';
export {
  TextFieldRow,
  type TextFieldRowProps,
} from './TextFieldRow/TextFieldRow';
export { ValueRow } from './ValueRow/ValueRow';
