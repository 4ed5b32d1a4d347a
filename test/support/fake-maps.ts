import { Component, type PropsWithChildren } from 'react';

class MapView extends Component<PropsWithChildren> {
  animateCamera = jest.fn();
  animateToRegion = jest.fn();

  render() {
    return this.props.children;
  }
}

function Marker({ children }: PropsWithChildren) {
  return children;
}

export const maps = { __esModule: true, default: MapView, Marker, PROVIDER_GOOGLE: 'google' };
