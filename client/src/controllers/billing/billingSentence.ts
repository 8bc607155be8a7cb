import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { bold, type Teller } from '@/controllers/history/timeline/voice';
import { kindNames } from '@aplomb/domain/billing/names';
import { dotted } from '@aplomb/domain/text/dotted';

export const billing: Teller<'billing'> = ({ facts }, { t, who, say, money }) => ({
  icon: ReceiptEuro,
  fill: facts.step === 'paid' ? 'success' : undefined,
  text: t(`billing_${facts.step}`, { who, number: bold(facts.number) }),
  details: [dotted(say(kindNames[facts.kind]), money(facts.totalIncVat))],
});

export const chargeChanged: Teller<'charge_changed'> = ({ facts }, { t, who }) => ({
  icon: ReceiptEuro,
  text: t(facts.noCharge ? 'waived' : 'charged', { who }),
});
