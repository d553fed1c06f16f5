import { Component, type ReactNode } from 'react';

interface CrashBoundaryProps {
  fallback(recover: () => void): ReactNode;
  children: ReactNode;
}

export class CrashBoundary extends Component<
  CrashBoundaryProps,
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    const { fallback, children } = this.props;
    return this.state.hasCrashed
      ? fallback(() => this.setState({ hasCrashed: false }))
      : children;
  }
}
