import { signedInScreen } from '@/device/screens';

export default signedInScreen('EquipmentHistory');
