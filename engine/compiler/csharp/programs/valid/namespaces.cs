using System.Text;
using static System.Math;
using Table = System.Collections.Generic.Dictionary<string, int>;
using Flat = Geometry.Plane;

namespace Geometry.Plane { class Point { public override string ToString() => "2D " + base.ToString(); } }
namespace Geometry
{
    class Point { public class Inner { } }
    class Program
    {
        static void Main(string[] args)
        {
            var table = new Table { ["root"] = (int)Sqrt(Max(16, 9)) };
            Console.WriteLine(new StringBuilder().Append(table["root"]).Append(' ').Append(new Flat.Point()).Append(' ').Append(new Point.Inner()));
            global::System.Console.WriteLine(new Plane.Point() + " " + args.Length + " " + table);
        }
    }
}
