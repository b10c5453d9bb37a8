import { Component } from "react";
import { report } from "../Device/crashReports";

/** Shows `fallback(retry)` in place of children that crashed. */
class ErrorBoundary extends Component {
    state = { hasCrashed: false };

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    componentDidCatch(error) {
        report(error);
    }

    retry = () => this.setState({ hasCrashed: false });

    render() {
        const { fallback, children } = this.props;
        return this.state.hasCrashed ? fallback(this.retry) : children;
    }
}

export default ErrorBoundary;
