import type { Company } from '../company/company';
import { dotted } from '../text/dotted';
import { both, type Language, type Localized } from '../text/localized';
import { type Formats, formatsFor } from '../time/formats';
import type { ListedDocument } from './document';
import type { Terms } from './terms';

export interface Sale {
  company: Company;
  terms: Terms;
  language: Language;
  toBusiness: boolean;
  /** The price list's hourly rate and travel charge. */
  rates: { hourly: string; travel: string };
}

type Mention = Localized | string | false;

const fixed = {
  reverseCharge: both(
    'Reverse charge: VAT is due from the customer.',
    'Autoliquidation : la TVA est due par le client.',
  ),
  frenchReverseCharge: both(
    'Autoliquidation (reverse charge): VAT is due from the customer.',
    'Autoliquidation : la TVA est due par le preneur.',
  ),
  reducedRate: both(
    'Reduced VAT: the customer certifies that the work is on a dwelling completed over two years ago, and that it neither amounts to a new building nor adds more than 10 % to its floor area.',
    'TVA à taux réduit : le client certifie que les travaux portent sur un local d’habitation achevé depuis plus de deux ans, qu’ils ne concourent pas à la production d’un immeuble neuf et n’augmentent pas la surface de plancher de plus de 10 %.',
  ),
  energyWork: both(
    'The customer certifies that the work at 5.5 % is energy renovation.',
    'Le client certifie que les travaux à 5,5 % sont des travaux de rénovation énergétique.',
  ),
  noDiscount: both('No discount for early payment.', 'Pas d’escompte pour paiement anticipé.'),
  legalLateRate: both(
    'Late payment bears interest at the European Central Bank’s refinancing rate plus 10 points.',
    'Pénalités de retard : taux de refinancement de la Banque centrale européenne majoré de 10 points.',
  ),
  recoveryFee: both(
    'A fixed recovery fee of €40 is due on late payment.',
    'Indemnité forfaitaire pour frais de recouvrement en cas de retard : 40 €.',
  ),
  freeQuote: both('This quote is free of charge.', 'Devis gratuit.'),
};

function vatMentions(
  { lines, reverseCharge, kind }: ListedDocument,
  { company, terms }: Sale,
): Mention[] {
  const isFrench = company.country === 'FR';
  const certifies = (...rates: number[]): boolean =>
    isFrench && kind !== 'credit_note' && lines.some(({ vatRate }) => rates.includes(vatRate));
  return [
    terms.vatExempt && lines.every(({ vatRate }) => vatRate === 0) && terms.exemptMention,
    reverseCharge && (isFrench ? fixed.frenchReverseCharge : fixed.reverseCharge),
    certifies(10, 5.5) && fixed.reducedRate,
    certifies(5.5) && fixed.energyWork,
  ];
}

function invoiceMentions({ company, terms, toBusiness }: Sale, formats: Formats): Mention[] {
  const isFrench = company.country === 'FR';
  const rate = terms.lateRate && formats.number(terms.lateRate);
  return [
    terms.paymentTerms,
    isFrench && fixed.noDiscount,
    rate
      ? both(
          `Late payment bears interest at ${rate} % a year.`,
          `Pénalités de retard : ${rate} % par an.`,
        )
      : isFrench && fixed.legalLateRate,
    isFrench && toBusiness && fixed.recoveryFee,
  ];
}

function quoteMentions({ company, terms, rates }: Sale, { money }: Formats): Mention[] {
  const [hourly, travel] = [money(rates.hourly), money(rates.travel)];
  const fee = Number(terms.quoteFee) > 0 && money(Number(terms.quoteFee));
  return [
    terms.paymentTerms,
    company.country === 'FR' &&
      both(
        `Standard rates, excluding VAT: labour ${hourly} an hour, travel ${travel}.`,
        `Tarifs HT en vigueur : main-d’œuvre ${hourly} de l’heure, déplacement ${travel}.`,
      ),
    fee ? both(`This quote is charged at ${fee}.`, `Devis payant : ${fee}.`) : fixed.freeQuote,
  ];
}

/** The sentences that the law and the firm's terms put under the totals. */
export function mentionsOf(document: ListedDocument, sale: Sale): string[] {
  const formats = formatsFor(sale.language, sale.company.timeZone);
  const mentions = vatMentions(document, sale);
  if (document.kind === 'invoice') mentions.push(...invoiceMentions(sale, formats));
  if (document.kind === 'quote') mentions.push(...quoteMentions(sale, formats));
  return mentions.flatMap((mention) =>
    typeof mention === 'object' ? mention[sale.language] : mention || [],
  );
}

/** A party's company and VAT numbers, on one line. */
export function registrationOf(
  { companyNumber, vatNumber }: { companyNumber: string; vatNumber: string },
  { company, language }: Sale,
): string {
  const french = companyNumber.replace(/\D/g, '').length === 14 ? 'SIRET' : 'SIREN';
  const label =
    company.country === 'FR' ? french : both('Company no.', 'N° d’entreprise')[language];
  return dotted(
    companyNumber && `${label} ${companyNumber}`,
    vatNumber && `${both('VAT', 'TVA')[language]} ${vatNumber}`,
  );
}

export function sellerDetails(sale: Sale): string[] {
  const { company, terms, language } = sale;
  const capital =
    terms.shareCapital && formatsFor(language, company.timeZone).money(terms.shareCapital);
  return [
    company.address,
    dotted(
      terms.legalForm,
      capital && both(`capital ${capital}`, `capital de ${capital}`)[language],
      terms.tradeRegister,
    ),
    registrationOf({ companyNumber: terms.companyNumber, vatNumber: company.vatNumber }, sale),
  ].filter(Boolean);
}

export function insuranceOf({ terms, language }: Sale): string {
  const { insurer, insurancePolicy, insuredArea } = terms;
  return dotted(
    insurer,
    insurancePolicy && both(`policy ${insurancePolicy}`, `contrat ${insurancePolicy}`)[language],
    insuredArea && both(`area covered: ${insuredArea}`, `couverture : ${insuredArea}`)[language],
  );
}
