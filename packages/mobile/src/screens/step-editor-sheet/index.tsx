export function StepEditorSheet(): null {
  return null;
}
