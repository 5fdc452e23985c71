import { phone } from '../phone'

export const getLocales = () => [{ regionCode: phone.region }]
