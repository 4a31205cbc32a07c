/** The lines of each printed sheet. The first line is a heading. */
export const SAMPLE_SHEETS = {
  report: `Inspection report

The north facade was checked on 11 January.
Two anchor points need new bolts before the
scaffold is loaded. Drainage is clear and the
access gate locks correctly.

The roof membrane shows no damage. Gutters
on the east side were cleaned during the visit.

The next visit is planned for 25 January.`,
  defects: `Open defects

Anchor point 4 has a loose bolt.
Anchor point 7 is corroded.

Both must be replaced before any work starts
on the upper deck.`,
  delivery: `Delivery note

12 pallets received at the east gate.
No damage to the packaging.`,
  contract1: `Tenancy agreement

This agreement is made between the landlord
and the tenant for the flat on the second floor.

It begins on 1 February and runs for twelve
months, unless it is ended under section 5.`,
  contract2: `2. Payments

Rent\t900

Deposit\t1800

Service charge\t75

Payments are due on the first day of a month.
Late payments carry no fee in the first week.
The deposit is held in a separate account.`,
  contract3: `3. Repairs

The landlord maintains the roof, the heating
and the wiring, and answers a report of damage
within five working days.
The tenant keeps the flat clean and aired.



Small repairs are paid by the tenant.


Locks are changed only with written consent.`,
  contract4: `4. House rules



Quiet hours are from ten at night.


Bicycles are kept in the yard.
Pets need consent.



The stairs and the hall are kept clear at all
times, because they are the escape route.`,
  contract5: `5. Notice

Either party may end this agreement.



Notice is given in writing, two months before
the day on which the flat is to be handed back.
The keys are returned on that day, and the
meters are read in the presence of both parties.
The deposit is repaid within thirty days.`,
  contract6: `6. Signatures


Both parties have read this agreement.






Landlord\tTenant





Each party keeps one signed copy.`,
};

export type SheetName = keyof typeof SAMPLE_SHEETS;
export const SHEET_NAMES = Object.keys(SAMPLE_SHEETS) as [SheetName, ...SheetName[]];
