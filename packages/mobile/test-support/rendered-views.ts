import { screen } from '@testing-library/react-native';

/** Returns the native views that `runAction` renders again, which gives them a new props object. */
export async function listRenderedViews(runAction) {
  const views = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
  const previousProps = views.map((view) => view.props);
  await runAction();
  return views.filter((view, viewIndex) => view.props !== previousProps[viewIndex]);
}
