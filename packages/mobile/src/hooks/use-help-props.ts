import { useToast } from './use-toast';

interface HelpProps {
  accessibilityHint?: string;
  onLongPress?: () => void;
}

/** Returns the Pressable props that explain a control on a long press and to screen readers. */
export function useHelpProps(helpText: string | undefined): HelpProps {
  const showToast = useToast();
  if (helpText === undefined) return {};
  return { accessibilityHint: helpText, onLongPress: () => showToast(helpText) };
}
