export const isExpresswayWay = ({ highway, toll }) =>
  highway === 'motorway' || highway === 'motorway_link' || (Boolean(highway) && toll === 'yes');
