import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Notice from '../Notice';

/** Says why a file was not read. `refusal` is an `ImportRefusal`. */
export default function RefusalNotice({ refusal: { code, details }, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [limit, row] = [details.limit, details.row].map((number) => format.number(number));
  const message = t(`import.refusals.${code}`, { ...details, limit, row });
  return <Notice message={message} {...props} />;
}
