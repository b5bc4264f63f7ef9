// A phone build holds its own code. The web build's twin of this file keeps its page for offline use.
