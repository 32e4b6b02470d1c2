double large = 1e20, negative = -3.99;
long wide = 0x1_2345_6789;
Console.WriteLine($"{(int)negative} {(int)large} {(long)large} {(uint)negative} {(int)wide} {(byte)wide} {(float)wide} {(int)'A'} {(char)66}");
Console.WriteLine($"{Convert.ToInt32(2.5)} {Convert.ToInt32(3.5)} {Convert.ToInt32("-12")} {Convert.ToInt32('a')} {Convert.ToInt32(true)} {Convert.ToDouble("1.5")}");
Console.WriteLine($"{Convert.ToString(10, 2)} {Convert.ToString(-1, 16)} {Convert.ToInt32("ff", 16)} {Convert.ToInt64("101", 2)} {Convert.ToChar(97)} {Convert.ToBoolean(2)} {Convert.ToString(1.5)}");
