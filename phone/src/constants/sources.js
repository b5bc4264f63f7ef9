import otherSources from '../../../data/sources.json';
import tollSources from '../../../data/tolls/sources.json';

export const SOURCES = [...otherSources, ...tollSources];
