import { Component } from 'react';
import { CrashScreen } from '../screens/welcome/index.js';

/** Records and drafts live outside React, so starting the screens afresh loses neither. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasFailed: false })} />;
  }
}
