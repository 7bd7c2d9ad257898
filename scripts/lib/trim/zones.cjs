/** The rules refuse a time before 2000; a year earlier covers its first hours in every zone. */
const FIRST_YEAR = 1999;
const LAST_YEAR = 2100;

/** moment-timezone's data for every zone, without the years in which no store works. */
function zonesInUse() {
  const { tz } = require('moment-timezone/moment-timezone-utils');
  const { version, zones, links } = require('moment-timezone/data/packed/latest.json');
  const byName = new Map(zones.map(tz.unpack).map((zone) => [zone.name, zone]));
  // Zones that become alike are linked, and a link to a link finds nothing, so each name starts as a zone.
  for (const [target, name] of links.map((link) => link.split('|'))) {
    byName.set(name, { ...byName.get(target), name });
  }
  const all = { version, zones: [...byName.values()], links: [], countries: [] };
  return tz.filterLinkPack(all, FIRST_YEAR, LAST_YEAR);
}

module.exports = { zonesInUse };
