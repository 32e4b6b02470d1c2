using System.Numerics;

uint crc = 0xFFFFFFFF;
foreach (byte item in "123456789")
{
    crc ^= item;
    for (int bit = 0; bit < 8; bit++) crc = (crc & 1) != 0 ? 0xEDB88320 ^ (crc >> 1) : crc >> 1;
}
ulong state = 88172645463325252;
state ^= state << 13; state ^= state >> 7; state ^= state << 17;
int mask = 0b1011_0000;
Console.WriteLine($"{~crc:X8} {state} {mask & -mask} {BitOperations.PopCount((uint)mask)} {Convert.ToString(mask, 2).PadLeft(12, '0')} {BitConverter.DoubleToInt64Bits(1.0):X}");
