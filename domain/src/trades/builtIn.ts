import { both, type Localized } from '../text/localized';

/** The built-in trades by code. The app imports this list, never the catalogue behind it. */
export const builtInTradeNames = {
  plumbing: both('Plumbing', 'Plomberie'),
  gas: both('Gas', 'Gaz'),
  drains: both('Drains', 'Assainissement'),
  electrical: both('Electrical', 'Électricité'),
  heating: both('Heating', 'Chauffage'),
  air_conditioning: both('Air conditioning and heat pumps', 'Climatisation et pompes à chaleur'),
  ventilation: both('Ventilation', 'Ventilation'),
  locksmith: both('Locksmith', 'Serrurerie'),
  glazing: both('Glazing and joinery', 'Vitrerie et menuiserie'),
  roofing: both('Roofing and building work', 'Couverture et petits travaux'),
  troubleshooting: both('General troubleshooting', 'Dépannage multiservice'),
  maintenance: both('Building maintenance', 'Maintenance du bâtiment'),
  home_services: both('Home services', 'Services à domicile'),
} satisfies Record<string, Localized>;

export type BuiltInTrade = keyof typeof builtInTradeNames;
