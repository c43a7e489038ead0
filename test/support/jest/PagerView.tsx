import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';

type Props = PropsWithChildren<{ onPageSelected?: (event: unknown) => void }>;

/** Lays out every page, and reports a page change at once. */
export default class PagerView extends Component<Props> {
  setPage = (position: number) => this.props.onPageSelected?.({ nativeEvent: { position } });
  setPageWithoutAnimation = this.setPage;
  setScrollEnabled = () => {};

  render() {
    return <View>{this.props.children}</View>;
  }
}
