using System;
using UnityEngine;
Console.WriteLine();
