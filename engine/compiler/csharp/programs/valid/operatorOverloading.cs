Money total = new Money(5) + 3;
total += total * 2;
total++;
Money? missing = null;
Console.WriteLine($"{total} {-total} {(int)total} {total > 20} {total == 25} {total != 25} [{missing + total}] {(double)total / 2}");

readonly struct Money(int cents)
{
    readonly int cents = cents;
    public static implicit operator Money(int cents) => new(cents);
    public static explicit operator int(Money money) => money.cents;
    public static Money operator +(Money left, Money right) => left.cents + right.cents;
    public static Money operator *(Money money, int factor) => money.cents * factor;
    public static Money operator -(Money money) => -money.cents;
    public static Money operator ++(Money money) => money.cents + 1;
    public static bool operator >(Money left, Money right) => left.cents > right.cents;
    public static bool operator <(Money left, Money right) => left.cents < right.cents;
    public static bool operator ==(Money left, Money right) => left.cents == right.cents;
    public static bool operator !=(Money left, Money right) => !(left == right);
    public override string ToString() => cents + "c";
}
