export interface Sms {
  /** One phone number in E.164 format. */
  to: string;
  text: string;
}

export interface SmsGateway {
  /**
   * Resolves once the gateway has accepted `sms`.
   *
   * @throws {DeliveryError} If the gateway refuses it or cannot be reached.
   */
  sendSms(sms: Sms): Promise<void>;
}
